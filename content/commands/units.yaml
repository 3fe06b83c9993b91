patterns:
  convert: |
    how (many|much) {target}( are| is)?( there)? (in|is|are|makes?( up)?( in)?|equals?|per|dey|be) {source}
    ((convert|change|turn|<whatIs>|how (much|many|long|far|heavy|hot|tall) is|calculate) )?(?=<numeric>|an? ){source} (to|in|into|as|(is|equals?|be|na)( equal to)? how (many|much)|is what in|=) (?!(in|to) ){target}
    (how (to|(do|can|would) (i|you)) )?(convert|change) {source} (to|in|into) {target}
    what {source} (in {target} is|is in {target})
replies:
  result:
    - '{source} is {result}.'
    - '{source} comes to {result}.'
  incompatible:
    - Those measure different things, so I can't turn {source} into {target}.
    - I can't convert {source} to {target}, because they don't measure the same thing.
