<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path android:pathData="M13,2 L4,14 H11 L10,22 L20,10 H13 Z" android:strokeColor="#FFFFFF" android:strokeWidth="2" android:strokeLineJoin="round" />
</vector>
