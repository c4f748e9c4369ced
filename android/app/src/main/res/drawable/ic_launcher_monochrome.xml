<?xml version="1.0" encoding="utf-8"?>
<!-- The silhouette of assets/logo.svg, for themed icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.75"
        android:scaleY="0.75"
        android:translateX="18"
        android:translateY="18">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M27,23 a5,5 0 0 1 5,-5 h28 a5,5 0 0 1 5,5 V44.03 A18,18 0 0 0 50.38,73.77 L46,71 l-6.33,4 l-6.34,-4 L27,75 z M36,30 h20 a2,2 0 0 1 0,4 h-20 a2,2 0 0 1 0,-4 z M36,40 h13 a2,2 0 0 1 0,4 h-13 a2,2 0 0 1 0,-4 z" />
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M50,62 a14,14 0 0 1 28,0 a14,14 0 0 1 -28,0 z M56.09,63.41 A2,2 0 0 1 58.91,60.59 L61.96,63.63 L69.05,56.13 A2,2 0 0 1 71.95,58.87 L63.45,67.87 A2,2 0 0 1 60.59,67.91 z" />
    </group>
</vector>
