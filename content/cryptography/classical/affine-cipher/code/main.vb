' Szyfr afiniczny: zamienia literę x na (ax + b) mod 26. Kod służy do nauki.
' Wejście: a i b, potem q oraz q poleceń `E tekst` lub `D tekst`.
' Wyjście: wynik każdego polecenia albo BRAK, gdy klucza nie da się odwrócić.
Option Strict On

Imports System
Imports Microsoft.VisualBasic

Structure Key
    Public A As Integer
    Public B As Integer
End Structure

Module Program
    Const AlphabetSize As Integer = 26

    Function ApplyAffine(text As String, key As Key) As String
        Dim result As Char() = text.ToCharArray()
        For i As Integer = 0 To text.Length - 1
            If Char.IsAsciiLetter(text(i)) Then
                Dim first As Char = If(Char.IsUpper(text(i)), "A"c, "a"c)
                Dim x As Integer = AscW(text(i)) - AscW(first)
                Dim y As Integer = (key.A * x + key.B) Mod AlphabetSize
                result(i) = ChrW(AscW(first) + y)
            End If
        Next
        Return New String(result)
    End Function

    ' Zwraca klucz odszyfrowujący albo Nothing, gdy A nie ma odwrotności.
    Function InvertKey(key As Key) As Key?
        For c As Integer = 1 To AlphabetSize - 1
            If (key.A * c) Mod AlphabetSize = 1 Then
                ' 26 - B zastępuje -B, żeby reszta nie wyszła ujemna.
                Dim shift As Integer = c * (AlphabetSize - key.B)
                Return New Key With {.A = c, .B = shift Mod AlphabetSize}
            End If
        Next
        Return Nothing
    End Function

    Sub Main()
        Dim tokens As String() = Console.ReadLine().Split(
            " "c, StringSplitOptions.RemoveEmptyEntries)
        Dim key As New Key With {
            .A = Integer.Parse(tokens(0)),
            .B = Integer.Parse(tokens(1))
        }
        Dim inverse As Key? = InvertKey(key)
        If Not inverse.HasValue Then
            Console.WriteLine("BRAK")
            Return
        End If
        Dim queryCount As Integer = Integer.Parse(Console.ReadLine())
        For i As Integer = 1 To queryCount
            Dim line As String = Console.ReadLine()
            Dim queryKey As Key = If(line(0) = "E"c, key, inverse.Value)
            Console.WriteLine(ApplyAffine(Mid(line, 3), queryKey))
        Next
    End Sub
End Module
