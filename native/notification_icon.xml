<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
  <path
      android:fillColor="#ffffff"
      android:pathData="M12,2c0.9,6.7 3.3,9.1 10,10c-6.7,0.9 -9.1,3.3 -10,10c-0.9,-6.7 -3.3,-9.1 -10,-10c6.7,-0.9 9.1,-3.3 10,-10z" />
</vector>
