<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="0.75" android:scaleY="0.75" android:translateX="18" android:translateY="18">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M25 76V45a25 25 0 1 1 25 25H38l-9.6 7.6A2.1 2.1 0 0 1 25 76z" />
        <path
            android:pathData="M37 46c4.3 -7 8.7 -7 13 -1s8.7 6 13 -1"
            android:strokeColor="#2A6BC4"
            android:strokeLineCap="round"
            android:strokeWidth="5" />
    </group>
</vector>
