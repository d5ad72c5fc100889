<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/screen_background" />
    <item android:drawable="@drawable/app_logo" android:width="60dp" android:height="60dp" android:gravity="center" />
</layer-list>
