// Algorytm Manachera: wszystkie palindromy w tekście w czasie liniowym.
// Wejście: jeden wiersz znaków ASCII.
// Wyjście: najdłuższy palindrom, a pod nim liczba wystąpień palindromów.
program Main;

{$mode objfpc}{$H+}

uses
  Math;

type
  TRadii = array of Integer;

// Zwraca długości najdłuższych palindromów dla 2n + 1 środków.
function ComputeManacherRadii(const S: string): TRadii;
var
  T: array of Char = nil;
  Center, Boundary, MaxRadius, I, K: Integer;
begin
  SetLength(T, 2 * Length(S) + 1);
  T[0] := '#';
  for I := 1 to Length(S) do
  begin
    T[2 * I - 1] := S[I];
    T[2 * I] := '#';
  end;
  Result := nil;
  SetLength(Result, Length(T));
  // Środek i ostatni indeks palindromu, który sięga najdalej w prawo.
  Center := 0;
  Boundary := 0;
  for I := 0 to High(T) do
  begin
    K := 0;
    // Odbiciu można ufać tylko do granicy.
    if I < Boundary then
      K := Min(Result[2 * Center - I], Boundary - I);
    MaxRadius := Min(I, High(T) - I);
    while (K < MaxRadius) and (T[I - K - 1] = T[I + K + 1]) do
      Inc(K);
    Result[I] := K;
    if I + K > Boundary then
    begin
      Center := I;
      Boundary := I + K;
    end;
  end;
end;

function FindLongestPalindrome(const S: string; const Radii: TRadii): string;
var
  Center, I: Integer;
begin
  Center := 0;
  for I := 1 to High(Radii) do
    if Radii[I] > Radii[Center] then
      Center := I;
  // Znaki napisu są numerowane od 1.
  Result := Copy(S, (Center - Radii[Center]) div 2 + 1, Radii[Center]);
end;

function CountPalindromes(const Radii: TRadii): Int64;
var
  Radius: Integer;
begin
  Result := 0;
  for Radius in Radii do
    Inc(Result, (Radius + 1) div 2);
end;

var
  Line: string;
  Radii: TRadii;
begin
  ReadLn(Line);
  Radii := ComputeManacherRadii(Line);
  WriteLn(FindLongestPalindrome(Line, Radii));
  WriteLn(CountPalindromes(Radii));
end.
