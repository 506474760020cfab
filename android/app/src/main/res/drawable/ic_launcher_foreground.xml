<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="150"
    android:viewportHeight="150">
    <!-- The launcher mask shows the central 100 × 100 units. -->
    <group android:translateX="25" android:translateY="25">
        <path android:fillColor="#1560E0" android:pathData="M20,33 L80,33 L50,84 L20,67 Z" />
        <path android:fillColor="#0E47AB" android:pathData="M50,33 L80,33 L80,67 L50,84 Z" />
        <path android:fillColor="#5BE39B" android:pathData="M50,16 L80,33 L50,50 L20,33 Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M63.5,34 L48.8,68.8 L44.3,57 L31.9,54.5 Z"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="3" />
    </group>
</vector>
