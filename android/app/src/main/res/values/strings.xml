<resources>
    <string name="app_name">Waybill</string>
</resources>
