' Szyfr płotkowy: zapisuje tekst zygzakiem w k wierszach i czyta wierszami.
' Wejście: q, a potem q wierszy: E (szyfruj) albo D (odszyfruj), k, tekst.
' Wyjście: wynik każdego polecenia w osobnym wierszu.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Linq

Module Program
    ' Zwraca indeksy tekstu jawnego w kolejności czytania wierszami.
    Function BuildReadingOrder(length As Integer,
                               rowCount As Integer) As List(Of Integer)
        Dim period As Integer = Math.Max(1, 2 * (rowCount - 1))
        Dim order As New List(Of Integer)(length)
        For row As Integer = 0 To Math.Min(rowCount, length) - 1
            Dim index As Integer = row
            Dim stepSize As Integer = period - 2 * row
            While index < length
                ' W skrajnych wierszach co drugi skok ma długość zero.
                If stepSize > 0 Then
                    order.Add(index)
                End If
                index += stepSize
                stepSize = period - stepSize
            End While
        Next
        Return order
    End Function

    Function EncryptRailFence(plaintext As String,
                              rowCount As Integer) As String
        Dim order = BuildReadingOrder(plaintext.Length, rowCount)
        Return String.Concat(order.Select(Function(index) plaintext(index)))
    End Function

    Function DecryptRailFence(ciphertext As String,
                              rowCount As Integer) As String
        Dim order = BuildReadingOrder(ciphertext.Length, rowCount)
        Dim plaintext(ciphertext.Length - 1) As Char
        For j As Integer = 0 To order.Count - 1
            plaintext(order(j)) = ciphertext(j)
        Next
        Return New String(plaintext)
    End Function

    Sub Main()
        Dim queryCount As Integer = Integer.Parse(Console.ReadLine())
        For i As Integer = 1 To queryCount
            Dim tokens As String() = Console.ReadLine().Split(
                " "c, StringSplitOptions.RemoveEmptyEntries)
            Dim rowCount As Integer = Integer.Parse(tokens(1))
            If tokens(0) = "E" Then
                Console.WriteLine(EncryptRailFence(tokens(2), rowCount))
            Else
                Console.WriteLine(DecryptRailFence(tokens(2), rowCount))
            End If
        Next
    End Sub
End Module
