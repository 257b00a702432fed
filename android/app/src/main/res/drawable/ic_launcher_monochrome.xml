<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:strokeColor="#000000" android:strokeWidth="4" android:pathData="M30 54 a24 24 0 1 0 48 0 a24 24 0 1 0 -48 0 z" />
    <group android:translateX="40.7" android:translateY="40.7" android:scaleX="0.052" android:scaleY="0.052">
        <path android:fillColor="#000000" android:pathData="@string/icon_cutlery_path" />
    </group>
</vector>
