<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
    <group android:scaleX="1.0" android:scaleY="1.0" android:translateX="0" android:translateY="0">
        <path android:pathData="M5,4H19A2,2 0 0 1 21,6V20A2,2 0 0 1 19,22H5A2,2 0 0 1 3,20V6A2,2 0 0 1 5,4ZM16,2V6M8,2V6M3,10H21"
            android:strokeColor="#FFFFFF" android:strokeWidth="2" android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>
