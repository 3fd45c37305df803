<?xml version="1.0" encoding="utf-8"?>
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/background" />
    <item android:width="120dp" android:height="120dp" android:gravity="center">
        <shape android:shape="oval">
            <solid android:color="@color/primary" />
        </shape>
    </item>
    <item android:width="160dp" android:height="160dp" android:gravity="center" android:drawable="@drawable/ic_mark" />
</layer-list>
