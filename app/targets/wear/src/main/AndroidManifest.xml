<manifest xmlns:android="http://schemas.android.com/apk/res/android">
  <uses-feature android:name="android.hardware.type.watch" />
  <uses-feature android:name="android.hardware.location.gps" />

  <uses-permission android:name="android.permission.ACCESS_COARSE_LOCATION" />
  <uses-permission android:name="android.permission.ACCESS_FINE_LOCATION" />
  <uses-permission android:name="android.permission.FOREGROUND_SERVICE" />
  <uses-permission android:name="android.permission.FOREGROUND_SERVICE_LOCATION" />
  <uses-permission android:name="android.permission.INTERNET" />
  <uses-permission android:name="android.permission.POST_NOTIFICATIONS" />

  <application
    android:name=".ParlarkWear"
    android:allowBackup="false"
    android:icon="@mipmap/icon"
    android:label="Parlark"
    android:theme="@android:style/Theme.DeviceDefault">
    <!-- Only a phone can sign the watch in. -->
    <meta-data android:name="com.google.android.wearable.standalone" android:value="false" />

    <activity android:name=".MainActivity" android:exported="true" android:launchMode="singleTask">
      <intent-filter>
        <action android:name="android.intent.action.MAIN" />
        <category android:name="android.intent.category.LAUNCHER" />
      </intent-filter>
    </activity>

    <service android:name=".RoundService" android:exported="false" android:foregroundServiceType="location" />

    <service android:name=".PhoneListener" android:exported="true">
      <intent-filter>
        <action android:name="com.google.android.gms.wearable.DATA_CHANGED" />
        <data android:scheme="wear" android:host="*" android:path="/parlark/snapshot" />
      </intent-filter>
    </service>
  </application>
</manifest>
