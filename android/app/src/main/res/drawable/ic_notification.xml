<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="68"
    android:viewportHeight="68">
    <group android:translateX="-26" android:translateY="-28">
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
