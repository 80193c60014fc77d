// Zasada włączeń i wyłączeń: zlicza wielokrotności podanych dzielników.
// Wejście: n i k, a potem k dodatnich dzielników.
// Wyjście: ile liczb od 1 do n dzieli się przez co najmniej jeden z nich.
program Main;

{$mode objfpc}{$H+}

function FindGcd(A, B: Int64): Int64;
begin
  if B = 0 then
    Result := A
  else
    Result := FindGcd(B, A mod B);
end;

// Zlicza wielokrotności Lcm podzielne przez któryś z dzielników
// o indeksach od Start wzwyż.
function CountByInclusionExclusion(N: Int64; const Divisors: array of Int64;
  Start: Integer = 0; Lcm: Int64 = 1): Int64;
var
  I: Integer;
  Factor, NextLcm: Int64;
begin
  Result := 0;
  for I := Start to High(Divisors) do
  begin
    Factor := Divisors[I] div FindGcd(Lcm, Divisors[I]);
    // Porównanie przed mnożeniem chroni NWW przed przepełnieniem.
    if Factor <= N div Lcm then
    begin
      NextLcm := Lcm * Factor;
      Inc(Result, N div NextLcm);
      Dec(Result, CountByInclusionExclusion(N, Divisors, I + 1, NextLcm));
    end;
  end;
end;

var
  N: Int64;
  K, I: Integer;
  Divisors: array of Int64;
begin
  Read(N, K);
  SetLength(Divisors, K);
  for I := 0 to K - 1 do
    Read(Divisors[I]);
  WriteLn(CountByInclusionExclusion(N, Divisors));
end.
