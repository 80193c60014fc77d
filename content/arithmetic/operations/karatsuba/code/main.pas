// Algorytm Karacuby: mnoży duże liczby, zapisane od cyfry jedności.
// Wejście: nieujemne liczby całkowite a i b w osobnych wierszach.
// Wyjście: iloczyn a * b.
program Main;

{$mode objfpc}{$H+}

uses
  Math, SysUtils;

const
  Threshold = 32;

type
  TDigits = array of Int64;

function MultiplyNaive(const A, B: TDigits): TDigits;
var
  I, J: Integer;
begin
  Result := nil;
  SetLength(Result, Length(A) + Length(B));
  for I := 0 to High(A) do
    for J := 0 to High(B) do
      Inc(Result[I + J], A[I] * B[J]);
end;

// Dla nieparzystej długości starsza połowa ma o jeden element więcej.
function AddHalves(const Values: TDigits; K: Integer): TDigits;
var
  I: Integer;
begin
  Result := Copy(Values, K, Length(Values) - K);
  for I := 0 to K - 1 do
    Inc(Result[I], Values[I]);
end;

// Mnoży tablice długości n bez przeniesień; wynik ma 2n elementów.
function Karatsuba(const A, B: TDigits): TDigits;
var
  Z0, Z2, S: TDigits;
  N, K, I: Integer;
begin
  N := Length(A);
  if N <= Threshold then
    Exit(MultiplyNaive(A, B));
  K := N div 2;
  Z2 := Karatsuba(Copy(A, K, N - K), Copy(B, K, N - K));
  Z0 := Karatsuba(Copy(A, 0, K), Copy(B, 0, K));
  S := Karatsuba(AddHalves(A, K), AddHalves(B, K));

  // Z0 ma dokładnie 2k elementów, więc Z2 zaczyna się tuż za nim.
  Result := Concat(Z0, Z2);
  // Dodajemy z1 = s - z2 - z0 z przesunięciem o k pozycji.
  for I := 0 to High(S) do
    Inc(Result[K + I], S[I] - Z2[I]);
  for I := 0 to High(Z0) do
    Dec(Result[K + I], Z0[I]);
end;

function PropagateCarries(const Columns: TDigits): TDigits;
var
  Count, I: Integer;
begin
  Result := Copy(Columns);
  Count := Length(Result);
  for I := 0 to Count - 2 do
  begin
    Inc(Result[I + 1], Result[I] div 10);
    Result[I] := Result[I] mod 10;
  end;
  while (Count > 1) and (Result[Count - 1] = 0) do
    Dec(Count);
  SetLength(Result, Count);
end;

function ParseNumber(const Line: string; Count: Integer): TDigits;
var
  I: Integer;
begin
  Result := nil;
  SetLength(Result, Count);
  for I := 1 to Length(Line) do
    Result[Length(Line) - I] := Ord(Line[I]) - Ord('0');
end;

var
  A, B: string;
  Digits: TDigits;
  N, I: Integer;
begin
  ReadLn(A);
  ReadLn(B);
  A := Trim(A);
  B := Trim(B);
  N := Max(Length(A), Length(B));
  Digits := PropagateCarries(Karatsuba(ParseNumber(A, N), ParseNumber(B, N)));
  for I := High(Digits) downto 0 do
    Write(Digits[I]);
  WriteLn;
end.
