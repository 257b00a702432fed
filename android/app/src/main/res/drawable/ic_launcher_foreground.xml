<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:fillColor="#FFFFFF" android:pathData="M27 54 a27 27 0 1 0 54 0 a27 27 0 1 0 -54 0 z" />
    <path android:fillColor="#FFF1E8" android:pathData="M32.5 54 a21.5 21.5 0 1 0 43.0 0 a21.5 21.5 0 1 0 -43.0 0 z" />
    <group android:translateX="40.7" android:translateY="40.7" android:scaleX="0.052" android:scaleY="0.052">
        <path android:fillColor="@color/primary" android:pathData="@string/icon_cutlery_path" />
    </group>
</vector>
