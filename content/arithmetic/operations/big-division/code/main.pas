// Dzielenie pisemne dużych liczb, zapisanych od cyfry jedności.
// Wejście: nieujemna dzielna i nieujemny dzielnik w osobnych wierszach.
// Wyjście: iloraz, a pod nim reszta, albo BRAK dla dzielnika 0.
program Main;

{$mode objfpc}{$H+}

uses
  SysUtils;

type
  TDigits = array of Integer;

procedure TrimZeros(var Digits: TDigits);
var
  Count: Integer;
begin
  Count := Length(Digits);
  while (Count > 1) and (Digits[Count - 1] = 0) do
    Dec(Count);
  SetLength(Digits, Count);
end;

function IsLess(const A, B: TDigits): Boolean;
var
  I: Integer;
begin
  if Length(A) <> Length(B) then
    Exit(Length(A) < Length(B));
  I := High(A);
  while (I > 0) and (A[I] = B[I]) do
    Dec(I);
  Result := A[I] < B[I];
end;

procedure SubtractInPlace(var A: TDigits; const B: TDigits);
var
  Column, Borrow, I: Integer;
begin
  Borrow := 0;
  for I := 0 to High(A) do
  begin
    Column := A[I] - Borrow;
    if I < Length(B) then
      Dec(Column, B[I]);
    Borrow := Ord(Column < 0);
    A[I] := Column + 10 * Borrow;
  end;
  TrimZeros(A);
end;

// Dzielnik B musi być dodatni i nie może mieć zer wiodących.
procedure DivideBig(const A, B: TDigits; out Quotient, Remainder: TDigits);
var
  I: Integer;
begin
  Quotient := nil;
  SetLength(Quotient, Length(A));
  Remainder := [0];
  for I := High(A) downto 0 do
  begin
    // Nowa cyfra jedności przesuwa pozostałe, czyli mnoży je przez 10.
    Insert(A[I], Remainder, 0);
    TrimZeros(Remainder);
    // Reszta jest mniejsza od 10 * B, więc odejmiemy najwyżej 9 razy.
    while not IsLess(Remainder, B) do
    begin
      SubtractInPlace(Remainder, B);
      Inc(Quotient[I]);
    end;
  end;
  TrimZeros(Quotient);
end;

function ReadNumber: TDigits;
var
  Line: string;
  I: Integer;
begin
  ReadLn(Line);
  Line := Trim(Line);
  Result := nil;
  SetLength(Result, Length(Line));
  for I := 0 to High(Result) do
    Result[I] := Ord(Line[Length(Line) - I]) - Ord('0');
  TrimZeros(Result);
end;

procedure PrintNumber(const Digits: TDigits);
var
  I: Integer;
begin
  for I := High(Digits) downto 0 do
    Write(Digits[I]);
  WriteLn;
end;

var
  A, B, Quotient, Remainder: TDigits;
begin
  A := ReadNumber;
  B := ReadNumber;
  if (Length(B) = 1) and (B[0] = 0) then
    WriteLn('BRAK')
  else
  begin
    DivideBig(A, B, Quotient, Remainder);
    PrintNumber(Quotient);
    PrintNumber(Remainder);
  end;
end.
