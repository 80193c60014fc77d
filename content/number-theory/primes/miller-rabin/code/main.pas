// Test Millera-Rabina: rozstrzyga, czy liczba jest pierwsza.
// Wejście: q, a potem q liczb od 1 do 10^18.
// Wyjście: dla każdej liczby TAK (pierwsza) albo NIE.
program Main;

{$mode objfpc}{$H+}

const
  // Te podstawy wykrywają każdą liczbę złożoną do 10^18.
  Bases: array[0..8] of Integer = (2, 3, 5, 7, 11, 13, 17, 19, 23);

// Mnoży A przez kolejne cyfry ósemkowe B. Wyniki pośrednie są mniejsze
// od 8 * N, więc dla N do 10^18 nie ma przepełnienia.
function MultiplyMod(A, B, N: Int64): Int64;
begin
  Result := 0;
  while B > 0 do
  begin
    Result := (Result + A * (B and 7)) mod N;
    A := A * 8 mod N;
    B := B shr 3;
  end;
end;

function PowerMod(Base, Exponent, N: Int64): Int64;
begin
  Result := 1;
  while Exponent > 0 do
  begin
    if Odd(Exponent) then
      Result := MultiplyMod(Result, Base, N);
    Base := MultiplyMod(Base, Base, N);
    Exponent := Exponent div 2;
  end;
end;

function IsWitness(A, N: Int64): Boolean;
var
  D, X: Int64;
  S, I: Integer;
begin
  // Zapisujemy N - 1 jako 2^S * D, gdzie D jest nieparzyste.
  D := N - 1;
  S := 0;
  while not Odd(D) do
  begin
    D := D div 2;
    Inc(S);
  end;
  X := PowerMod(A, D, N);
  if X = 1 then
    Exit(False);
  // Dla liczby pierwszej kolejne kwadraty dochodzą do 1 przez N - 1.
  for I := 1 to S do
  begin
    if X = N - 1 then
      Exit(False);
    X := MultiplyMod(X, X, N);
  end;
  Result := True;
end;

function MillerRabin(N: Int64): Boolean;
var
  A: Integer;
begin
  if N < 2 then
    Exit(False);
  for A in Bases do
    if N mod A = 0 then
      Exit(N = A);
  for A in Bases do
    if IsWitness(A, N) then
      Exit(False);
  Result := True;
end;

var
  QueryCount, I: Integer;
  N: Int64;
begin
  Read(QueryCount);
  for I := 1 to QueryCount do
  begin
    Read(N);
    if MillerRabin(N) then
      WriteLn('TAK')
    else
      WriteLn('NIE');
  end;
end.
