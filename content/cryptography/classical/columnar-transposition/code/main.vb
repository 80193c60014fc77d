' Szyfr kolumnowy: czyta kolumny tekstu w kolejności liter hasła.
' Wejście: q, a potem q wierszy: E (szyfruj) albo D (odszyfruj), hasło, tekst.
' Wyjście: wynik każdego polecenia w osobnym wierszu.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Linq
Imports System.Text

Module Program
    Function SortColumns(key As String) As IEnumerable(Of Integer)
        Dim columns = Enumerable.Range(0, key.Length)
        ' Sortowanie jest stabilne, więc przy równych literach wygrywa lewa.
        Return columns.OrderBy(Function(column) key(column))
    End Function

    Function EncryptColumnar(plaintext As String, key As String) As String
        Dim ciphertext As New StringBuilder(plaintext.Length)
        For Each column As Integer In SortColumns(key)
            For i As Integer = column To plaintext.Length - 1 Step key.Length
                ciphertext.Append(plaintext(i))
            Next
        Next
        Return ciphertext.ToString()
    End Function

    Function DecryptColumnar(ciphertext As String, key As String) As String
        Dim plaintext(ciphertext.Length - 1) As Char
        Dim position As Integer = 0
        ' Odwiedzamy indeksy w tej samej kolejności co przy szyfrowaniu.
        For Each column As Integer In SortColumns(key)
            For i As Integer = column To plaintext.Length - 1 Step key.Length
                plaintext(i) = ciphertext(position)
                position += 1
            Next
        Next
        Return New String(plaintext)
    End Function

    Sub Main()
        Dim queryCount As Integer = Integer.Parse(Console.ReadLine())
        For i As Integer = 1 To queryCount
            Dim tokens As String() = Console.ReadLine().Split(
                " "c, StringSplitOptions.RemoveEmptyEntries)
            Dim key As String = tokens(1)
            If tokens(0) = "E" Then
                Console.WriteLine(EncryptColumnar(tokens(2), key))
            Else
                Console.WriteLine(DecryptColumnar(tokens(2), key))
            End If
        Next
    End Sub
End Module
