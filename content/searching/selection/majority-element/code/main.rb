# Wyszukiwanie lidera: znajduje wartość zajmującą ponad połowę ciągu.
# Wejście: n, a potem n liczb.
# Wyjście: lider albo BRAK.

def find_majority(values)
  candidate = nil
  # Przeczytane liczby to pary różnych wartości i surplus kopii kandydata.
  surplus = 0
  values.each do |value|
    candidate = value if surplus.zero?
    surplus += value == candidate ? 1 : -1
  end
  # Jakiś kandydat zostaje także wtedy, gdy lidera nie ma.
  candidate if values.count(candidate) > values.size / 2
end

def main
  count, *numbers = $stdin.read.split.map(&:to_i)
  puts find_majority(numbers.first(count)) || "BRAK"
end

main if __FILE__ == $PROGRAM_NAME
