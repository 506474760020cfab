<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!--
      Blocks ML Kit's usage metrics. Its ACCESS_NETWORK_STATE permission must stay:
      without it, Android 14 throws when ML Kit schedules a job with a network constraint.
    -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
