// Szybka transformata Fouriera i oparte na niej mnożenie wielomianów.
// Wejście: długości obu wielomianów, potem współczynniki od wyrazu wolnego.
// Wyjście: współczynniki iloczynu w jednym wierszu.
program Main;

{$mode objfpc}{$H+}

type
  TComplex = record
    Re, Im: Double;
  end;
  TComplexArray = array of TComplex;
  TPolynomial = array of Int64;

function CreateComplex(Re, Im: Double): TComplex;
begin
  Result.Re := Re;
  Result.Im := Im;
end;

operator +(const A, B: TComplex): TComplex;
begin
  Result := CreateComplex(A.Re + B.Re, A.Im + B.Im);
end;

operator -(const A, B: TComplex): TComplex;
begin
  Result := CreateComplex(A.Re - B.Re, A.Im - B.Im);
end;

operator *(const A, B: TComplex): TComplex;
begin
  Result := CreateComplex(A.Re * B.Re - A.Im * B.Im, A.Re * B.Im + A.Im * B.Re);
end;

function ReverseBits(Index, N: Integer): Integer;
begin
  Result := 0;
  while N > 1 do
  begin
    Result := 2 * Result + Index mod 2;
    Index := Index div 2;
    N := N div 2;
  end;
end;

// Długość ciągu musi być potęgą dwójki.
function Fft(const A: TComplexArray; Inverse: Boolean): TComplexArray;
var
  Roots: TComplexArray = nil;
  Y: TComplexArray = nil;
  P, T: TComplex;
  N, Half, Stride, Start, J, K: Integer;
  Angle: Double;
begin
  N := Length(A);
  Angle := -2 * Pi / N;
  if Inverse then
    Angle := -Angle;
  // Każdy pierwiastek liczymy osobno, żeby błędy się nie kumulowały.
  SetLength(Roots, N div 2);
  for K := 0 to High(Roots) do
    Roots[K] := CreateComplex(Cos(Angle * K), Sin(Angle * K));
  SetLength(Y, N);
  for J := 0 to N - 1 do
    Y[J] := A[ReverseBits(J, N)];
  // Bloki długości `Half` są już gotowymi transformatami.
  Half := 1;
  while Half < N do
  begin
    Stride := N div (2 * Half);
    Start := 0;
    while Start < N do
    begin
      for K := 0 to Half - 1 do
      begin
        P := Y[Start + K];
        T := Roots[K * Stride] * Y[Start + K + Half];
        Y[Start + K] := P + T;
        Y[Start + K + Half] := P - T;
      end;
      Inc(Start, 2 * Half);
    end;
    Half := Half * 2;
  end;
  if Inverse then
    for J := 0 to N - 1 do
      Y[J] := CreateComplex(Y[J].Re / N, Y[J].Im / N);
  Result := Y;
end;

function EvaluateAtRoots(const A: TPolynomial; N: Integer): TComplexArray;
var
  Padded: TComplexArray = nil;
  J: Integer;
begin
  SetLength(Padded, N);
  for J := 0 to High(A) do
    Padded[J].Re := A[J];
  Result := Fft(Padded, False);
end;

function MultiplyPolynomials(const A, B: TPolynomial): TPolynomial;
var
  Values, BValues, Coefficients: TComplexArray;
  ProductLength, N, K: Integer;
begin
  // Transformata musi pomieścić wszystkie współczynniki iloczynu.
  ProductLength := Length(A) + Length(B) - 1;
  N := 1;
  while N < ProductLength do
    N := N * 2;
  Values := EvaluateAtRoots(A, N);
  BValues := EvaluateAtRoots(B, N);
  for K := 0 to N - 1 do
    Values[K] := Values[K] * BValues[K];
  Coefficients := Fft(Values, True);
  Result := nil;
  SetLength(Result, ProductLength);
  for K := 0 to ProductLength - 1 do
    Result[K] := Round(Coefficients[K].Re);
end;

function ReadPolynomial(Count: Integer): TPolynomial;
var
  J: Integer;
begin
  Result := nil;
  SetLength(Result, Count);
  for J := 0 to Count - 1 do
    Read(Result[J]);
end;

var
  A, B, Product: TPolynomial;
  ALength, BLength, J: Integer;
begin
  Read(ALength, BLength);
  A := ReadPolynomial(ALength);
  B := ReadPolynomial(BLength);
  Product := MultiplyPolynomials(A, B);
  for J := 0 to High(Product) - 1 do
    Write(Product[J], ' ');
  WriteLn(Product[High(Product)]);
end.
