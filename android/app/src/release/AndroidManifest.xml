<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Removes network access even if a Maven dependency declares it. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
