// Algorytm rho Pollarda: rozkłada duże liczby na czynniki pierwsze.
// Wejście: q, a potem q liczb od 2 do 10^18.
// Wyjście: dla każdej liczby wiersz z jej czynnikami, niemalejąco.
program Main;

{$mode objfpc}{$H+}

uses
  Generics.Collections;

type
  TFactors = array of Int64;

const
  // Z tymi podstawami test Millera-Rabina nie myli się do 10^18.
  Bases: array[0..8] of Integer = (2, 3, 5, 7, 11, 13, 17, 19, 23);

// Mnoży A przez kolejne cyfry ósemkowe B, aby uniknąć przepełnienia.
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

function ComputeGcd(A, B: Int64): Int64;
begin
  if B = 0 then
    Result := A
  else
    Result := ComputeGcd(B, A mod B);
end;

function GetNextTerm(X, C, N: Int64): Int64;
begin
  Result := (MultiplyMod(X, X, N) + C) mod N;
end;

// Zwraca dzielnik liczby złożonej N różny od 1 i od N.
function PollardRho(N: Int64): Int64;
var
  C, X, Y: Int64;
begin
  if not Odd(N) then
    Exit(2);
  C := 0;
  repeat
    Inc(C);
    X := 2;
    Y := 2;
    repeat
      X := GetNextTerm(X, C, N);
      Y := GetNextTerm(GetNextTerm(Y, C, N), C, N);
      Result := ComputeGcd(Abs(X - Y), N);
    until Result > 1;
    // Wynik N oznacza, że X = Y. Próbujemy wtedy z następnym C.
  until Result < N;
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

// Próba Millera-Rabina: czy podstawa A dowodzi złożoności N?
function IsWitness(A, N: Int64): Boolean;
var
  Exponent, Power: Int64;
begin
  Exponent := N - 1;
  while not Odd(Exponent) do
    Exponent := Exponent div 2;
  Power := PowerMod(A, Exponent, N);
  if Power = 1 then
    Exit(False);
  while Exponent < N - 1 do
  begin
    if Power = N - 1 then
      Exit(False);
    Power := MultiplyMod(Power, Power, N);
    Exponent := Exponent * 2;
  end;
  Result := True;
end;

// Zakłada, że N > 1.
function IsPrime(N: Int64): Boolean;
var
  A: Integer;
begin
  for A in Bases do
  begin
    if N mod A = 0 then
      Exit(N = A);
    if IsWitness(A, N) then
      Exit(False);
  end;
  Result := True;
end;

// Zwraca czynniki w dowolnej kolejności.
function FindPrimeFactors(N: Int64): TFactors;
var
  Divisor, Quotient: Int64;
begin
  if N = 1 then
    Exit(nil);
  if IsPrime(N) then
    Exit(TFactors.Create(N));
  Divisor := PollardRho(N);
  Quotient := N div Divisor;
  Result := Concat(FindPrimeFactors(Divisor), FindPrimeFactors(Quotient));
end;

var
  QueryCount, Query, I: Integer;
  N: Int64;
  Factors: TFactors;
begin
  Read(QueryCount);
  for Query := 1 to QueryCount do
  begin
    Read(N);
    Factors := FindPrimeFactors(N);
    specialize TArrayHelper<Int64>.Sort(Factors);
    for I := 0 to High(Factors) do
    begin
      if I > 0 then
        Write(' ');
      Write(Factors[I]);
    end;
    WriteLn;
  end;
end.
