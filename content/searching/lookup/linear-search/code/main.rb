# Wyszukiwanie liniowe: zwykłe i z wartownikiem.
# Wejście: n, potem n liczb i klucz.
# Wyjście: dla każdej wersji pierwszy indeks klucza albo -1.

def linear_search(values, key)
  values.each_with_index do |value, i|
    return i if value == key
  end
  -1
end

# Na czas szukania wydłuża tablicę o wartownika.
def sentinel_search(values, key)
  values.push(key)
  i = 0
  # Pętla zatrzyma się najpóźniej na wartowniku.
  i += 1 until values[i] == key
  values.pop
  i < values.size ? i : -1
end

def main
  _count, *values, key = $stdin.read.split.map(&:to_i)
  puts linear_search(values, key)
  puts sentinel_search(values, key)
end

main if __FILE__ == $PROGRAM_NAME
