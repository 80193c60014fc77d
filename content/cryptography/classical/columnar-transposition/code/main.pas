// Szyfr kolumnowy: czyta kolumny tekstu w kolejności liter hasła.
// Wejście: q, a potem q wierszy: E (szyfruj) albo D (odszyfruj), hasło, tekst.
// Wyjście: wynik każdego polecenia w osobnym wierszu.
program Main;

{$mode objfpc}{$H+}

uses
  SysUtils, Types;

// Zwraca numery kolumn liczone od 1, tak jak znaki napisu. Każdej litery
// szukamy w haśle od początku, więc przy równych literach wygrywa lewa.
function SortColumns(const Key: string): TIntegerDynArray;
var
  Letter: Char;
  Column, Count: Integer;
begin
  Result := nil;
  SetLength(Result, Length(Key));
  Count := 0;
  for Letter := 'A' to 'Z' do
    for Column := 1 to Length(Key) do
      if Key[Column] = Letter then
      begin
        Result[Count] := Column;
        Inc(Count);
      end;
end;

function EncryptColumnar(const Plaintext, Key: string): string;
var
  Column, Position, I: Integer;
begin
  Result := StringOfChar(' ', Length(Plaintext));
  Position := 1;
  for Column in SortColumns(Key) do
  begin
    I := Column;
    while I <= Length(Plaintext) do
    begin
      Result[Position] := Plaintext[I];
      Inc(Position);
      Inc(I, Length(Key));
    end;
  end;
end;

function DecryptColumnar(const Ciphertext, Key: string): string;
var
  Column, Position, I: Integer;
begin
  Result := StringOfChar(' ', Length(Ciphertext));
  Position := 1;
  // Odwiedzamy indeksy w tej samej kolejności co przy szyfrowaniu.
  for Column in SortColumns(Key) do
  begin
    I := Column;
    while I <= Length(Ciphertext) do
    begin
      Result[I] := Ciphertext[Position];
      Inc(Position);
      Inc(I, Length(Key));
    end;
  end;
end;

var
  QueryCount, I: Integer;
  Line: string;
  Tokens: TStringArray;
begin
  ReadLn(QueryCount);
  for I := 1 to QueryCount do
  begin
    ReadLn(Line);
    Tokens := Line.Split([' '], TStringSplitOptions.ExcludeEmpty);
    if Tokens[0] = 'E' then
      WriteLn(EncryptColumnar(Tokens[2], Tokens[1]))
    else
      WriteLn(DecryptColumnar(Tokens[2], Tokens[1]));
  end;
end.
