<?xml version="1.0" encoding="utf-8"?>
<!-- Written by `npm run artwork`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp"
    android:height="96dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
    <group
        android:translateX="0"
        android:translateY="0">
        <path
            android:fillColor="#2563EB"
            android:pathData="M16 0h32a16 16 0 0 1 16 16v32a16 16 0 0 1 -16 16h-32a16 16 0 0 1 -16 -16v-32a16 16 0 0 1 16 -16z" />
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
