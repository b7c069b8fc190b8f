"""Events that tell open apps to refetch."""
