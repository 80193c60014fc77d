// Entropia informacji: średnia liczba bitów, jaką niesie jeden znak tekstu.
// Wejście: wiersz znaków ASCII.
// Wyjście: entropia w bitach na znak, a pod nią liczba bitów całego tekstu.
program Main;

{$mode objfpc}{$H+}

uses
  Math;

type
  TCounts = array[Char] of Integer;

function ComputeEntropy(const Text: string): Double;
var
  Counts: TCounts;
  Symbol: Char;
  Count: Integer;
  P: Double;
begin
  Counts := Default(TCounts);
  for Symbol in Text do
    Inc(Counts[Symbol]);
  Result := 0;
  for Count in Counts do
    // Nieobecny znak nie wnosi nic, a wymagałby dzielenia przez zero.
    if Count > 0 then
    begin
      P := Count / Length(Text);
      Result := Result + P * Log2(1 / P);
    end;
end;

var
  Line: string;
  Entropy: Double;
begin
  ReadLn(Line);
  Entropy := ComputeEntropy(Line);
  WriteLn(Entropy:0:4);
  WriteLn(Entropy * Length(Line):0:4);
end.
