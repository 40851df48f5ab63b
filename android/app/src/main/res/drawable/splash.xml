<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/splash" />
    <item
        android:drawable="@drawable/ic_mark"
        android:width="120dp"
        android:height="120dp"
        android:gravity="center" />
</layer-list>
