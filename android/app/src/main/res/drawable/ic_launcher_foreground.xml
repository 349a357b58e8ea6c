<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <group android:translateX="12" android:translateY="10">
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
