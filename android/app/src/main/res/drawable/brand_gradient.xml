<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="315" android:startColor="#CF4500" android:endColor="#D61F6F" />
</shape>
