<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="60dp" android:height="60dp" android:viewportWidth="60" android:viewportHeight="60">
    <path android:fillColor="@color/brand" android:pathData="M16,0H44A16,16 0 0 1 60,16V44A16,16 0 0 1 44,60H16A16,16 0 0 1 0,44V16A16,16 0 0 1 16,0Z" />
    <group android:scaleX="1.1667" android:scaleY="1.1667" android:translateX="16" android:translateY="16">
        <path android:pathData="M5,4H19A2,2 0 0 1 21,6V20A2,2 0 0 1 19,22H5A2,2 0 0 1 3,20V6A2,2 0 0 1 5,4ZM16,2V6M8,2V6M3,10H21"
            android:strokeColor="#FFFFFF" android:strokeWidth="2" android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>
