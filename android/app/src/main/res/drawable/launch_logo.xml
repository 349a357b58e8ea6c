<!-- The 120 dp logo, centered on the 288 dp canvas of the system splash screen. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <path
        android:fillColor="@color/tint"
        android:pathData="M84 144a60 60 0 1 0 120 0a60 60 0 1 0 -120 0z" />
    <group android:translateX="84" android:translateY="84">
        <path
            android:fillColor="@color/brand"
            android:pathData="M42 56a18 18 0 0 1 36 0z" />
        <path
            android:pathData="M31 65h58M42 75h36M53 85h14"
            android:strokeColor="@color/brand"
            android:strokeLineCap="round"
            android:strokeWidth="4.5" />
    </group>
</vector>
