<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/crimson" />
    <foreground>
        <inset android:drawable="@drawable/ic_mark" android:inset="29%" />
    </foreground>
    <monochrome>
        <inset android:drawable="@drawable/ic_mark" android:inset="29%" />
    </monochrome>
</adaptive-icon>
