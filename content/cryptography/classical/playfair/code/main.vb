' Szyfr Playfaira: zamienia pary liter według kwadratu. Kod służy do nauki.
' Wejście: hasło, q, a potem q poleceń `E tekst` lub `D szyfrogram`.
' Wyjście: dla każdego polecenia pary liter rozdzielone spacjami.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Text.RegularExpressions

Module Program
    Const Alphabet As String = "ABCDEFGHIKLMNOPQRSTUVWXYZ"
    Const Side As Integer = 5
    Const EncryptStep As Integer = 1
    Const DecryptStep As Integer = Side - 1

    Function NormalizeText(text As String) As String
        Dim letters As String = Regex.Replace(text, "[^A-Za-z]", "")
        Return letters.ToUpperInvariant().Replace("J"c, "I"c)
    End Function

    ' Zwraca 25 liter kwadratu, wiersz po wierszu.
    Function BuildSquare(key As String) As String
        Dim square As String = ""
        For Each letter As Char In NormalizeText(key) & Alphabet
            If Not square.Contains(letter) Then
                square &= letter
            End If
        Next
        Return square
    End Function

    Function SplitPairs(letters As String) As List(Of String)
        Dim pairs As New List(Of String)()
        Dim i As Integer = 0
        While i < letters.Length
            Dim first As Char = letters(i)
            i += 1
            If i < letters.Length AndAlso letters(i) <> first Then
                pairs.Add(first & letters(i))
                i += 1
            Else
                ' Wypełniacz nie zużywa litery tekstu.
                pairs.Add(first & If(first = "X"c, "Q", "X"))
            End If
        End While
        Return pairs
    End Function

    ' Współrzędne wychodzące poza kwadrat zawijają się na jego początek.
    Function GetLetter(square As String, row As Integer,
                       column As Integer) As Char
        Return square((row Mod Side) * Side + column Mod Side)
    End Function

    Function SubstitutePair(square As String, pair As String,
                            stepSize As Integer) As String
        Dim index1 As Integer = square.IndexOf(pair(0))
        Dim index2 As Integer = square.IndexOf(pair(1))
        Dim row1 As Integer = index1 \ Side
        Dim row2 As Integer = index2 \ Side
        Dim column1 As Integer = index1 Mod Side
        Dim column2 As Integer = index2 Mod Side
        If row1 = row2 Then
            Return GetLetter(square, row1, column1 + stepSize) &
                   GetLetter(square, row2, column2 + stepSize)
        ElseIf column1 = column2 Then
            Return GetLetter(square, row1 + stepSize, column1) &
                   GetLetter(square, row2 + stepSize, column2)
        Else
            Return GetLetter(square, row1, column2) &
                   GetLetter(square, row2, column1)
        End If
    End Function

    Function ApplyPlayfair(text As String, square As String,
                           stepSize As Integer) As List(Of String)
        Return SplitPairs(NormalizeText(text)).ConvertAll(
            Function(pair) SubstitutePair(square, pair, stepSize))
    End Function

    Sub Main()
        Dim square As String = BuildSquare(Console.ReadLine())
        Dim queryCount As Integer = Integer.Parse(Console.ReadLine())
        For i As Integer = 1 To queryCount
            Dim line As String = Console.ReadLine()
            Dim stepSize = If(line(0) = "E"c, EncryptStep, DecryptStep)
            Dim pairs = ApplyPlayfair(line.Substring(1), square, stepSize)
            Console.WriteLine(String.Join(" ", pairs))
        Next
    End Sub
End Module
