<?xml version="1.0" encoding="utf-8"?>
<!-- assets/logo.svg at 96 dp, centered on the 288 dp canvas of a splash screen icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group
        android:translateX="96"
        android:translateY="96">
        <path
            android:fillColor="@color/logo_background"
            android:pathData="M24,0 h48 a24,24 0 0 1 24,24 v48 a24,24 0 0 1 -24,24 h-48 a24,24 0 0 1 -24,-24 v-48 a24,24 0 0 1 24,-24 z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M27,23 a5,5 0 0 1 5,-5 h28 a5,5 0 0 1 5,5 v52 l-6.33,-4 l-6.34,4 L46,71 l-6.33,4 l-6.34,-4 L27,75 z" />
        <path
            android:pathData="M36,32 h20 M36,42 h13"
            android:strokeColor="@color/logo_background"
            android:strokeLineCap="round"
            android:strokeWidth="4" />
        <path
            android:fillColor="#E9B04F"
            android:pathData="M48,62 a16,16 0 0 1 32,0 a16,16 0 0 1 -32,0 z"
            android:strokeColor="@color/logo_background"
            android:strokeWidth="4" />
        <path
            android:pathData="M57.5,62 l4.5,4.5 l8.5,-9"
            android:strokeColor="#2B1D04"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="4" />
    </group>
</vector>
