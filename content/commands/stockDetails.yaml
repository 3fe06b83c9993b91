patterns:
  listOutgoing: |
    (what|how (much|many)( items| things)?|wetin) ((did|have) )?(i|we)( don)? (sell|sold)( so far)?( {day=recentDay})?
    ((<show>|<whatIs>|what were) )?(my |our |the )?(total )?sales( for| of)? {day=recentDay}
    ((<show>|<whatIs>|what were) )?{day=recentDay} sales
  # These are ordinary talk unless they name an item.
  countOutgoing: |
    how (much|many) {goods} ((did|have) )?(i|we)( don)? (sell|sold) {day=recentDay}
  tellCost: |
    (<whatIs> )?(the |my )?(unit |cost )?(price|cost) of {goods}
    how much (is|are|be) {goods}
    how much (does|do) {goods} cost
  setCount: |
    (set|change|update|correct|adjust) {goods}( stock| quantity| count)? to <count>
replies:
  outgoing:
    - 'Recorded out {day}: {items}.'
  noneOutgoing:
    - Your record shows none going out {day}.
  cost:
    - '{item} has a unit cost of {cost} in your record. I keep no selling prices.'
  setCount:
    - I only record what comes in and goes out. Open {item} below to correct its count.
