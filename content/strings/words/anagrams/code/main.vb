' Anagramy: sprawdza przez zliczanie, czy dwa słowa mają te same litery.
' Wejście: q, a potem q par słów z małych liter od a do z.
' Wyjście: TAK albo NIE dla każdej pary.
Option Strict On

Imports System
Imports Microsoft.VisualBasic

Module Program
    Const AlphabetSize As Integer = 26

    Function AreAnagrams(first As String, second As String) As Boolean
        If first.Length <> second.Length Then
            Return False
        End If
        Dim counts(AlphabetSize - 1) As Integer
        For Each letter As Char In first
            counts(AscW(letter) - AscW("a"c)) += 1
        Next
        For Each letter As Char In second
            Dim index As Integer = AscW(letter) - AscW("a"c)
            If counts(index) = 0 Then
                Return False
            End If
            counts(index) -= 1
        Next
        ' Długości są równe, więc skoro liter nie zabrakło, żadna nie została.
        Return True
    End Function

    Sub Main()
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim pairCount As Integer = Integer.Parse(tokens(0))
        For i As Integer = 1 To pairCount
            Dim first As String = tokens(2 * i - 1)
            Dim second As String = tokens(2 * i)
            Console.WriteLine(If(AreAnagrams(first, second), "TAK", "NIE"))
        Next
    End Sub
End Module
