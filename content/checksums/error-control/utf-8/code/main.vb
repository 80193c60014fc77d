' UTF-8: koduje punkty kodowe i dekoduje bajty, sprawdzając ich poprawność.
' Wejście: q, a potem q poleceń, np. „K U+0142” (koduj), „D C582” (dekoduj).
' Wyjście: dla K bajty, dla D punkty kodowe; BRAK dla niepoprawnych danych.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Linq

Module Program
    ' Prefiksy bajtu początkowego dla zapisów o długości 1, 2, 3 i 4.
    ReadOnly Prefixes As Integer() = {&H0, &HC0, &HE0, &HF0}

    ' Zwraca 0 dla surogatów i numerów spoza zakresu.
    Function GetEncodedLength(codePoint As Integer) As Integer
        Select Case codePoint
            Case &H0 To &H7F
                Return 1
            Case &H80 To &H7FF
                Return 2
            Case &H800 To &HD7FF, &HE000 To &HFFFF
                Return 3
            Case &H10000 To &H10FFFF
                Return 4
            Case Else
                Return 0
        End Select
    End Function

    ' Zwraca 0, gdy bajt nie ma żadnego z prefiksów początkowych.
    Function GetDeclaredLength(lead As Byte) As Integer
        Select Case lead
            Case &H0 To &H7F
                Return 1
            Case &HC0 To &HDF
                Return 2
            Case &HE0 To &HEF
                Return 3
            Case &HF0 To &HF7
                Return 4
            Case Else
                Return 0
        End Select
    End Function

    ' Dla niedozwolonego numeru zwraca Nothing.
    Function EncodeUtf8(codePoint As Integer) As Byte()
        Dim length As Integer = GetEncodedLength(codePoint)
        If length = 0 Then
            Return Nothing
        End If
        Dim bytes(length - 1) As Byte
        For i As Integer = length - 1 To 1 Step -1
            bytes(i) = CByte(&H80 Or (codePoint And &H3F))
            codePoint >>= 6
        Next
        bytes(0) = CByte(Prefixes(length - 1) Or codePoint)
        Return bytes
    End Function

    ' Dla niepoprawnego ciągu zwraca Nothing.
    Function DecodeUtf8(bytes As Byte()) As List(Of Integer)
        Dim codePoints As New List(Of Integer)()
        Dim start As Integer = 0
        While start < bytes.Length
            Dim length As Integer = GetDeclaredLength(bytes(start))
            If length = 0 OrElse start + length > bytes.Length Then
                Return Nothing
            End If
            Dim codePoint As Integer = bytes(start) - Prefixes(length - 1)
            For i As Integer = start + 1 To start + length - 1
                If (bytes(i) And &HC0) <> &H80 Then
                    Return Nothing
                End If
                codePoint = (codePoint << 6) Or (bytes(i) And &H3F)
            Next
            ' Jeden warunek odrzuca zbyt długi zapis i niedozwolony numer.
            If GetEncodedLength(codePoint) <> length Then
                Return Nothing
            End If
            codePoints.Add(codePoint)
            start += length
        End While
        Return codePoints
    End Function

    Function AnswerQuery(command As String, argument As String) As String
        If command = "K" Then
            Dim bytes = EncodeUtf8(Convert.ToInt32(argument.Substring(2), 16))
            Return If(bytes Is Nothing, "BRAK", Convert.ToHexString(bytes))
        End If
        Dim codePoints = DecodeUtf8(Convert.FromHexString(argument))
        If codePoints Is Nothing Then
            Return "BRAK"
        End If
        Return String.Join(" ", codePoints.Select(Function(c) $"U+{c:X4}"))
    End Function

    Sub Main()
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim queryCount As Integer = Integer.Parse(tokens(0))
        For i As Integer = 1 To queryCount
            Console.WriteLine(AnswerQuery(tokens(2 * i - 1), tokens(2 * i)))
        Next
    End Sub
End Module
