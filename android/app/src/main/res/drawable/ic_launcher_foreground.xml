<?xml version="1.0" encoding="utf-8"?>
<!-- Written by `npm run artwork`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group
        android:translateX="16"
        android:translateY="16">
        <path
            android:pathData="M20 38V27l12-10 12 10v11M15 46h37"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="3.5" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M10.5 46a4 4 0 1 0 8 0a4 4 0 1 0-8 0" />
    </group>
</vector>
