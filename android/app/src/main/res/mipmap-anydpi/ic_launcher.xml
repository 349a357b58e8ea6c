<!-- For Android 7, which has no adaptive icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="104"
    android:viewportHeight="104">
    <path
        android:fillColor="@color/launcher_background"
        android:pathData="M4 52a48 48 0 1 0 96 0a48 48 0 1 0 -96 0z" />
    <group android:translateX="-8" android:translateY="-10">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M42 56a18 18 0 0 1 36 0z" />
        <path
            android:pathData="M31 65h58M42 75h36M53 85h14"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="4.5" />
    </group>
</vector>
