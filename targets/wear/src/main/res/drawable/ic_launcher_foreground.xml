<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="132"
  android:viewportHeight="132">
  <path android:pathData="M44,66 a22,22 0 1,0 44,0 a22,22 0 1,0 -44,0" android:strokeColor="#B2E28D" android:strokeWidth="10" />
  <path android:pathData="M68,50 a14,14 0 1,0 28,0 a14,14 0 1,0 -28,0" android:fillColor="@color/brand" />
  <path android:pathData="M72.5,50 a9.5,9.5 0 1,0 19,0 a9.5,9.5 0 1,0 -19,0" android:fillColor="#FFFFFF" />
</vector>
