patterns:
  calculate: |
    (<whatIs>|how (much|many) (is|are|be)|calculate|calc|compute|solve|evaluate|work out|find|what does|what do you get (if|when) you)( the (answer|result|value) (to|of|for)| this)? {expression=numeric}
  # "24/7" and "2-1" are not sums unless the user asks.
  calculateIfClear: |
    {expression=numeric}
  continue: |
    (?=(plus|minus|times|divided?|multiply|multiplied) |[-+*/x] ?\d){operation}
replies:
  result:
    - That's {result}.
    - It comes to {result}.
    - I make it {result}.
  undefinedResult:
    - That one has no answer I can give. Dividing by zero, the root of a negative or a huge number will do that.
