<!doctype html>
<html lang="en">
  <title>Back to the app</title>
  <script>
    opener.postMessage(location.href, location.origin);
  </script>
</html>
