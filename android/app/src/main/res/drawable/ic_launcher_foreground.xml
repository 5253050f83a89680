<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="30" android:translateY="30">
        <path
            android:pathData="M11,10h5l14,14M11,24h24M11,38h5l14,-14M4.3,10a3.2,3.2 0 1,0 6.4,0a3.2,3.2 0 1,0 -6.4,0M4.3,24a3.2,3.2 0 1,0 6.4,0a3.2,3.2 0 1,0 -6.4,0M4.3,38a3.2,3.2 0 1,0 6.4,0a3.2,3.2 0 1,0 -6.4,0"
            android:strokeColor="@color/accent"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="3" />
        <path
            android:fillColor="@color/accent_text"
            android:pathData="M34,24a6,6 0 1,0 12,0a6,6 0 1,0 -12,0" />
    </group>
</vector>
