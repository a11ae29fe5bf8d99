<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="0.75" android:scaleY="0.75" android:translateX="18" android:translateY="18">
        <!-- Themed icons use only the alpha channel, so the wave is cut out of the bubble. -->
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M25 76V45a25 25 0 1 1 25 25H38l-9.6 7.6A2.1 2.1 0 0 1 25 76z M34.87 44.69C37.2 40.94 39.81 38.4 43.36 38.13C46.93 37.98 49.69 40.3 52.03 43.54C53.99 46.3 55.58 46.98 56.36 46.88C57.16 46.9 58.9 45.94 60.87 42.69A2.5 2.5 0 0 1 65.13 45.31C62.8 49.06 60.19 51.6 56.64 51.87C53.07 52.02 50.31 49.7 47.97 46.46C46.01 43.7 44.42 43.02 43.64 43.12C42.84 43.1 41.1 44.06 39.13 47.31A2.5 2.5 0 0 1 34.87 44.69z" />
    </group>
</vector>
