# Word lists that rules refer to as <name>.
self: [myself, my self, himself, herself, themselves]
auxiliary: [am, is, are, was, were, do, does, did, have, has, can, could, will, would, should, shall, may]
questionWord: [what, who, where, when, why, how, which, wetin]
