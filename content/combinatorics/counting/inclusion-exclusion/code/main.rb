# Zasada włączeń i wyłączeń: zlicza wielokrotności podanych dzielników.
# Wejście: n i k, a potem k dodatnich dzielników.
# Wyjście: ile liczb od 1 do n dzieli się przez co najmniej jeden z nich.

# Zlicza wielokrotności lcm podzielne przez któryś z dzielników.
def count_by_inclusion_exclusion(n, divisors, lcm = 1)
  divisors.each_with_index.sum do |divisor, i|
    next_lcm = lcm.lcm(divisor)
    # Gdy NWW przekracza n, cała gałąź składa się z zer.
    next 0 if next_lcm > n

    remaining = divisors.drop(i + 1)
    (n / next_lcm) - count_by_inclusion_exclusion(n, remaining, next_lcm)
  end
end

def main
  n, k, *divisors = $stdin.read.split.map(&:to_i)
  puts count_by_inclusion_exclusion(n, divisors.first(k))
end

main if __FILE__ == $PROGRAM_NAME
