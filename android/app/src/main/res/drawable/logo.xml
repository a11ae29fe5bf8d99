<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="96dp"
    android:height="96dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <path android:pathData="M24 0H72a24 24 0 0 1 24 24V72a24 24 0 0 1 -24 24H24a24 24 0 0 1 -24 -24V24a24 24 0 0 1 24 -24z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:type="linear"
                android:startColor="#5B9DEA"
                android:startX="0"
                android:startY="0"
                android:endColor="#2A5FBF"
                android:endX="96"
                android:endY="96" />
        </aapt:attr>
    </path>
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M25 76V45a25 25 0 1 1 25 25H38l-9.6 7.6A2.1 2.1 0 0 1 25 76z" />
    <path
        android:pathData="M37 46c4.3 -7 8.7 -7 13 -1s8.7 6 13 -1"
        android:strokeColor="#2A6BC4"
        android:strokeLineCap="round"
        android:strokeWidth="5" />
</vector>
