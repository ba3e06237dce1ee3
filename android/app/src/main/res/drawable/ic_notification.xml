<?xml version="1.0" encoding="utf-8"?>
<!-- Android draws only the outline of a notification's icon, so this is the logo without its ground. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:pathData="M12,29V18l12,-10 12,10v11M7,37h37"
        android:strokeColor="#FFFFFF"
        android:strokeWidth="4"
        android:strokeLineCap="round"
        android:strokeLineJoin="round" />
    <path
        android:pathData="M2.5,37a4,4 0,1 0,8 0a4,4 0,1 0,-8 0"
        android:fillColor="#FFFFFF" />
</vector>
