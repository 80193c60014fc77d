// Oblicza wartość wyrażenia w odwrotnej notacji polskiej.
// Wejście: q, a potem q wierszy z tokenami oddzielonymi spacjami.
// Wyjście: wartości wyrażeń; BRAK przy złym zapisie lub dzieleniu przez 0.
program Main;

{$mode objfpc}{$H+}

uses
  SysUtils;

function IsOperator(const Token: string): Boolean;
begin
  Result := (Length(Token) = 1) and (Token[1] in ['+', '-', '*', '/']);
end;

function ApplyOperator(Symbol: Char; Left, Right: Double): Double;
begin
  case Symbol of
    '+': Result := Left + Right;
    '-': Result := Left - Right;
    '*': Result := Left * Right;
  else
    Result := Left / Right;
  end;
end;

// Zwraca False, gdy wyrażenie nie ma wartości.
function EvaluateRpn(const Tokens: TStringArray; out Value: Double): Boolean;
var
  Stack: array of Double = nil;
  Size: Integer = 0;
  Token: string;
  Left, Right: Double;
begin
  Value := 0;
  SetLength(Stack, Length(Tokens));
  for Token in Tokens do
    if IsOperator(Token) then
    begin
      if Size < 2 then
        Exit(False);
      // Prawy argument trafił na stos później, więc leży wyżej.
      Right := Stack[Size - 1];
      Left := Stack[Size - 2];
      if (Token = '/') and (Right = 0) then
        Exit(False);
      Dec(Size);
      Stack[Size - 1] := ApplyOperator(Token[1], Left, Right);
    end
    else
    begin
      ReadStr(Token, Stack[Size]);
      Inc(Size);
    end;
  Result := Size = 1;
  if Result then
    Value := Stack[0];
end;

var
  QueryCount, I: Integer;
  Line: string;
  Tokens: TStringArray;
  Value: Double;
begin
  ReadLn(QueryCount);
  for I := 1 to QueryCount do
  begin
    ReadLn(Line);
    Tokens := Line.Split([' '], TStringSplitOptions.ExcludeEmpty);
    if EvaluateRpn(Tokens, Value) then
      WriteLn(Value:0:4)
    else
      WriteLn('BRAK');
  end;
end.
