// Filtr splotowy: zastępuje każdy piksel ważoną sumą jego otoczenia.
// Wejście: obraz PGM (P2), nieparzyste k i maska k na k.
// Wyjście: przefiltrowany obraz PGM.
program Main;

{$mode objfpc}{$H+}

uses
  Math, SysUtils;

type
  TMatrix = array of array of Integer;

// Poza obrazem powielamy najbliższy piksel z brzegu.
function GetPixel(const Image: TMatrix; Y, X: Integer): Integer;
begin
  Y := EnsureRange(Y, 0, High(Image));
  X := EnsureRange(X, 0, High(Image[Y]));
  Result := Image[Y, X];
end;

function ComputeWeightedSum(const Image, Kernel: TMatrix;
  Y, X: Integer): Integer;
var
  Radius, Pixel, I, J: Integer;
begin
  Radius := Length(Kernel) div 2;
  Result := 0;
  for I := 0 to High(Kernel) do
    for J := 0 to High(Kernel) do
    begin
      // Odejmowanie indeksów obraca maskę o 180 stopni.
      Pixel := GetPixel(Image, Y + Radius - I, X + Radius - J);
      Inc(Result, Kernel[I, J] * Pixel);
    end;
end;

function ConvolveImage(const Image, Kernel: TMatrix;
  MaxValue: Integer): TMatrix;
var
  WeightSum, Divisor, Total, Rounded, Y, X: Integer;
begin
  WeightSum := 0;
  for Y := 0 to High(Kernel) do
    for X := 0 to High(Kernel) do
      Inc(WeightSum, Kernel[Y, X]);
  Divisor := Max(WeightSum, 1);
  Result := nil;
  SetLength(Result, Length(Image), Length(Image[0]));
  for Y := 0 to High(Image) do
    for X := 0 to High(Image[Y]) do
    begin
      Total := ComputeWeightedSum(Image, Kernel, Y, X);
      Rounded := (Total + Divisor div 2) div Divisor;
      Result[Y, X] := EnsureRange(Rounded, 0, MaxValue);
    end;
end;

function ReadToken: string;
const
  Separators = [#9..#13, ' ', '#'];
var
  Character: Char;
begin
  Result := '';
  while not Eof do
  begin
    Read(Character);
    // Komentarz w pliku PGM trwa od znaku # do końca wiersza.
    if Character = '#' then
      ReadLn;
    if not (Character in Separators) then
      Result := Result + Character
    else if Result <> '' then
      Exit;
  end;
end;

function ReadMatrix(Width, Height: Integer): TMatrix;
var
  Y, X: Integer;
begin
  Result := nil;
  SetLength(Result, Height, Width);
  for Y := 0 to Height - 1 do
    for X := 0 to Width - 1 do
      Result[Y, X] := StrToInt(ReadToken);
end;

var
  Signature: string;
  Image, Kernel, Filtered: TMatrix;
  Width, Height, MaxValue, K, Y, X: Integer;
begin
  Signature := ReadToken;
  Width := StrToInt(ReadToken);
  Height := StrToInt(ReadToken);
  MaxValue := StrToInt(ReadToken);
  Image := ReadMatrix(Width, Height);
  K := StrToInt(ReadToken);
  Kernel := ReadMatrix(K, K);
  Filtered := ConvolveImage(Image, Kernel, MaxValue);
  WriteLn(Signature);
  WriteLn(Width, ' ', Height);
  WriteLn(MaxValue);
  for Y := 0 to Height - 1 do
  begin
    for X := 0 to Width - 2 do
      Write(Filtered[Y, X], ' ');
    WriteLn(Filtered[Y, Width - 1]);
  end;
end.
