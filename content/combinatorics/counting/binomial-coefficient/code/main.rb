# Symbol Newtona: liczy sposoby wybrania k elementów spośród n.
# Wejście: liczba n od 0 do 66 i liczba k.
# Wyjście: symbol „n po k”, a pod nim wiersz n trójkąta Pascala.

def binomial_coefficient(n, k)
  return 0 unless k.between?(0, n)

  step_count = [k, n - k].min
  # Iloraz to „n po i”, więc dzielenie nie zostawia reszty.
  (1..step_count).reduce(1) { |value, i| value * (n - i + 1) / i }
end

def build_pascal_row(n)
  row = Array.new(n + 1, 1)
  2.upto(n) do |i|
    # Od prawej, żeby lewy sąsiad pochodził z poprzedniego wiersza.
    (i - 1).downto(1) { |j| row[j] += row[j - 1] }
  end
  row
end

def main
  n, k = $stdin.read.split.map(&:to_i)
  puts binomial_coefficient(n, k)
  puts build_pascal_row(n).join(' ')
end

main if __FILE__ == $PROGRAM_NAME
