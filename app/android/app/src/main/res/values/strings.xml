<resources>
    <string name="app_name">Cricket Bat Sensor</string>
</resources>
