<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path android:pathData="M12,4 A8,8 0 1,0 20,12" android:strokeColor="#FFFFFF" android:strokeWidth="3.5" />
  <path android:pathData="M14.6,6.2 a3.2,3.2 0 1,0 6.4,0 a3.2,3.2 0 1,0 -6.4,0" android:fillColor="#FFFFFF" />
</vector>
