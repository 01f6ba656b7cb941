<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:fillColor="@color/on_accent" android:pathData="M28,54a26,26 0 1,0 52,0a26,26 0 1,0 -52,0" />
    <group android:pivotX="54" android:pivotY="54" android:rotation="35">
        <path
            android:pathData="M54,28v52M46.6,33.0h3.2M58.2,33.0h3.2M46.1,37.2h3.2M58.7,37.2h3.2M45.7,41.4h3.2M59.1,41.4h3.2M45.4,45.6h3.2M59.4,45.6h3.2M45.3,49.8h3.2M59.5,49.8h3.2M45.2,54.0h3.2M59.6,54.0h3.2M45.3,58.2h3.2M59.5,58.2h3.2M45.4,62.4h3.2M59.4,62.4h3.2M45.7,66.6h3.2M59.1,66.6h3.2M46.1,70.8h3.2M58.7,70.8h3.2M46.6,75.0h3.2M58.2,75.0h3.2"
            android:strokeColor="@color/accent"
            android:strokeWidth="1.8" />
    </group>
</vector>
